export interface DemoAccount {
  email: string;
  name: string;
  description: string;
}

/** The accounts that the development server seeds. */
export const DEMO_ACCOUNTS: DemoAccount[] = [
  { email: 'giulia.bianchi@example.com', name: 'Giulia Bianchi', description: 'Administrator · Studio Bianchi' },
  { email: 'marco.ferri@example.com', name: 'Marco Ferri', description: 'Supplier · Idraulica Ferri' },
  { email: 'sara.gallo@example.com', name: 'Sara Gallo', description: 'Supplier · Termoidraulica Gallo' },
  { email: 'luca.conti@example.com', name: 'Luca Conti', description: 'Supplier · Ascensori Conti' },
];

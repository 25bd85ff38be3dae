export interface Address {
  street: string;
  city: string;
  postcode: string;
  province: string;
}

/** Returns "Via Solferino 18, Milano". */
export function formatShortAddress({ street, city }: Pick<Address, 'street' | 'city'>): string {
  return `${street}, ${city}`;
}

/** Returns "20121 Milano (MI)". */
export function formatLocality({ postcode, city, province }: Address): string {
  return `${postcode} ${city} (${province})`;
}

/** Returns "Via Solferino 18, 20121 Milano (MI)". */
export function formatFullAddress(address: Address): string {
  return `${address.street}, ${formatLocality(address)}`;
}

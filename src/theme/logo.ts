/** The arched double door, in a 96 x 96 view box. */
export const logoShapes = {
  viewBox: '0 0 96 96',
  doorsPath: 'M26 76V42a22 22 0 0 1 20.5-21.95V76Z M70 76V42a22 22 0 0 0-20.5-21.95V76Z',
  handlesPath: 'M39 54a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0-5 0Z M52 54a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0-5 0Z',
} as const;

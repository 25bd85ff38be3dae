// Names at or near the limit of 120 characters.

export const LONG_BUILDING_NAME =
  'Supercondominio Residenza dei Giardini di Porta Nuova e delle Antiche Mura Spagnole, scale A, B, C ed autorimessa comune';

export const LONG_COMPANY_NAME =
  'Impresa Termoidraulica Fratelli Castelnuovo-Tedeschi di Gianfrancesco e Pierdomenico Castelnuovo-Tedeschi & C. S.n.c.';

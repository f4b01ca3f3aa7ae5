export const catalogues = {
  es: () => import('@event-sales/core/catalogues/es/app'),
};

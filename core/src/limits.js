/** Every bound that a form and the server both enforce. */
export const limits = {
  nameLength: 80,
  eventNameLength: 120,
  venueLength: 200,
  descriptionLength: 5000,
  urlLength: 2000,
  emailLength: 254,
  passwordMinLength: 10,
  passwordMaxLength: 200,
  capacity: 10_000_000,
  priceCents: 100_000_000,
  targetCents: 1_000_000_000_000,
  eventImages: 5,
  imageBytes: 3 * 1024 * 1024,
  imageEdge: 1200,
  generatedAtOnce: 20,
};

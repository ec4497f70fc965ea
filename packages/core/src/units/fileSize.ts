import { formatNumber, type Quantity } from './quantities';

/** Decimal megabytes or gigabytes, as a phone's storage settings show them. */
export function getFileSizeQuantity(sizeBytes: number): Quantity {
  const megabytes = Math.ceil(sizeBytes / 1e6);
  if (megabytes < 1000) return { value: formatNumber(megabytes), unit: 'MB' };
  return { value: formatNumber(sizeBytes / 1e9, megabytes < 10_000 ? 1 : 0), unit: 'GB' };
}

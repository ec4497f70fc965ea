import { format } from 'date-fns/format';

export function getPhotoFileName(createdAt: number): string {
  return `Photo ${format(createdAt, 'yyyy-MM-dd HHmmss')}.jpg`;
}

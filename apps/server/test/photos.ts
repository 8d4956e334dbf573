import sharp from 'sharp';
import type { ShopMember } from './shop';

export function createImage(width = 40, height = 20, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadPhoto(member: ShopMember, content?: Buffer, fields: Record<string, string> = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ orgId: member.orgId, ...fields })) form.append(name, value);
  form.append('file', new Blob([content ?? (await createImage().jpeg().toBuffer())]), 'photo.jpg');
  return member.root.post('/files', form);
}

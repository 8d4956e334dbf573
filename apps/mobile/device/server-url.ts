import { z } from 'zod';

export function getServerUrl(): string {
  const schema = z.url('EXPO_PUBLIC_SERVER_URL must be set to the server’s address when the app is built');
  return new URL(schema.parse(process.env.EXPO_PUBLIC_SERVER_URL)).origin;
}

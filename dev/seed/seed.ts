import { createDevContext } from '../functions/context';
import { connectAdminApp } from '../stack/admin-app';
import type { Stack } from '../stack/stack';
import { createTeams } from './teams';

export async function seedStack(stack: Stack): Promise<void> {
  await createTeams(createDevContext(stack, connectAdminApp(stack)));
}

import type { BackendContext } from '@baton/backend/context';
import type { Member } from '@baton/core/models/member';
import type { Workspace } from '@baton/core/models/workspace';
import type { TeamCommandRunner } from '../client/commands';
import { createInProcessTeamRunner } from '../client/in-process-commands';
import { getSeedAccount } from './accounts';
import { createLogin, writeMember, writeWorkspace } from './records';
import { SHOP_WORKSPACE } from './shop-workspace';

const SHOP_TAG_COLORS = {
  shipping: '#0071E3',
  refund: '#D70015',
  'plant care': '#1E7B34',
  damaged: '#C2410C',
  trade: '#0F766E',
  vip: '#7C3AED',
};
export type TagName = keyof typeof SHOP_TAG_COLORS;

export type FirstName = 'Ana' | 'Ben' | 'Chloe' | 'Dara' | 'Tomás';

export interface SeedTeam {
  workspace: Workspace;
  members: Member[];
  tagIdByName: Record<string, string>;
}

type Profile = Pick<Member, 'user_id' | 'email' | 'display_name'> & Partial<Member>;

/** Creates the logins of `accounts.json` and their workspaces. */
export async function createTeams(
  context: BackendContext,
): Promise<{ shop: SeedTeam; bookshop: SeedTeam }> {
  async function createProfile(
    name: string,
    { email, password }: { email: string; password?: string },
  ): Promise<Profile> {
    const uid = await createLogin(context.auth, { email, password, displayName: name });
    return { user_id: uid, email, display_name: name };
  }

  const [ana, ben, chloe, dara, elif, tomas] = await Promise.all([
    createProfile('Ana Reyes', getSeedAccount('admin')),
    createProfile('Ben Okafor', getSeedAccount('operator')),
    createProfile('Chloe Martin', getSeedAccount('second-operator')),
    createProfile('Dara Singh', getSeedAccount('two-workspaces')),
    createProfile('Elif Yıldız', getSeedAccount('empty-workspace')),
    createProfile('Tomás Ferreira', { email: 'tomas@fernandfield.example' }),
    createProfile('Noor Haddad', getSeedAccount('no-workspace')),
  ]);
  const shopProfiles: Profile[] = [
    { ...ana, role: 'admin' },
    ben,
    chloe,
    { ...dara, availability: 'away' },
    { ...tomas, availability: 'away' },
  ];
  const [shop, bookshop] = await Promise.all([
    createTeam(context, SHOP_WORKSPACE, shopProfiles, SHOP_TAG_COLORS),
    createTeam(context, { name: 'Harbor Books', default_mode: 'human' }, [
      { ...dara, role: 'admin' },
    ]),
    createTeam(context, { name: 'Kiln House' }, [{ ...elif, role: 'admin' }]),
  ]);
  return { shop, bookshop };
}

async function createTeam(
  context: BackendContext,
  fields: Pick<Workspace, 'name'> & Partial<Workspace>,
  profiles: Profile[],
  tagColors: Record<string, string> = {},
): Promise<SeedTeam> {
  const workspace = await writeWorkspace(context.db, fields);
  const members = await Promise.all(
    profiles.map((profile) => writeMember(context.db, { ...profile, workspace_id: workspace.id })),
  );
  const team: SeedTeam = { workspace, members, tagIdByName: {} };
  for (const [name, color] of Object.entries(tagColors)) {
    const { tag_id } = await createMemberRunner(context, team, 'Ana')('createTag', { name, color });
    team.tagIdByName[name] = tag_id;
  }
  return team;
}

export function getMember({ workspace, members }: SeedTeam, firstName: FirstName): Member {
  const member = members.find(({ display_name }) => display_name.startsWith(firstName));
  if (!member) throw new Error(`${workspace.name} has no member named ${firstName}.`);
  return member;
}

export function createMemberRunner(
  context: BackendContext,
  team: SeedTeam,
  firstName: FirstName,
): TeamCommandRunner {
  const { user_id } = getMember(team, firstName);
  return createInProcessTeamRunner(context, { uid: user_id }, team.workspace.id);
}

export function getTagId({ workspace, tagIdByName }: SeedTeam, name: TagName): string {
  const tagId = tagIdByName[name];
  if (!tagId) throw new Error(`${workspace.name} has no tag named ${name}.`);
  return tagId;
}

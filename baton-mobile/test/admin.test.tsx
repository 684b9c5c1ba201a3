import { getWorkspaceCollectionPath, type WorkspaceCollection } from '@baton/core/paths';
import { screen } from '@testing-library/react-native';
import { launchSignedInApp, openSettings, pressButton } from './support/app';
import { writeDocument } from './support/fake-firestore';
import { MEMBER } from './support/fake-workspace';

const COLLEAGUE = { ...MEMBER, id: 'member-2', display_name: 'Ben Okafor', role: 'operator' };

function writeRecord<Fields extends { id: string }>(
  collection: WorkspaceCollection,
  fields: Fields,
): void {
  writeDocument(
    `${getWorkspaceCollectionPath(MEMBER.workspace_id, collection)}/${fields.id}`,
    fields,
  );
}

function writeDeletionRequest(memberId: string): void {
  writeRecord('deletion_requests', {
    id: memberId,
    member_id: memberId,
    requested_at: 0,
    due_at: 0,
    state: 'pending',
  });
}

beforeEach(async () => {
  writeRecord('members', COLLEAGUE);
  await launchSignedInApp();
  await openSettings();
});

describe('a colleague’s deletion request', () => {
  it('is counted on the Settings tab', async () => {
    writeDeletionRequest(COLLEAGUE.id);

    expect(await screen.findByLabelText('Settings, 1 deletion request')).toBeOnTheScreen();
  });

  it('is counted on the Team row', async () => {
    writeDeletionRequest(COLLEAGUE.id);

    expect(await screen.findByText('1 deletion request')).toBeOnTheScreen();
  });

  it('appears on an open Team screen', async () => {
    await pressButton('Team');
    await screen.findByText('Ben Okafor');

    writeDeletionRequest(COLLEAGUE.id);

    expect(await screen.findByText('Delete the data of Ben Okafor')).toBeOnTheScreen();
  });
});

describe('the last admin’s deletion request', () => {
  beforeEach(async () => {
    writeDeletionRequest(MEMBER.id);
    await screen.findByText('Pending');
  });

  it('says that it waits for another admin', () => {
    expect(screen.getByText(/waits until you make someone else an admin/)).toBeOnTheScreen();
  });

  it('stops waiting when a colleague becomes an admin', async () => {
    writeRecord('members', { ...COLLEAGUE, role: 'admin' });

    expect(await screen.findByText(/completes after 7 days/)).toBeOnTheScreen();
  });
});

it('another admin’s new tag appears on an open Tags screen', async () => {
  await pressButton('Tags');
  await screen.findByText(/No tags yet/);

  writeRecord('tags', {
    id: 'tag-1',
    workspace_id: MEMBER.workspace_id,
    name: 'VIP',
    color: '#0071E3',
  });

  expect(await screen.findByText('VIP')).toBeOnTheScreen();
});

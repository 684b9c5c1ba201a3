import { MAX_AVATAR_BYTES } from '@baton/core/limits';
import { memberSchema } from '@baton/core/models/member';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import type { Page } from '@playwright/test';
import { test as baseTest, expect } from '../support/fixtures';
import { readDocument } from '../support/store';
import { SettingsPage } from './pages/settings';

const test = baseTest.extend<{ profile: SettingsPage }>({
  profile: async ({ openApp, workspace }, provide) => {
    const settings = await SettingsPage.open(await openApp(workspace.operator));
    await settings.profileCard.click();
    await provide(settings);
  },
});

/** Creates a PNG of random blocks, which JPEG compresses poorly even after resizing. */
async function createNoiseImage(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const blockSize = 5;
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
    const context = canvas.getContext('2d')!;
    for (let x = 0; x < canvas.width; x += blockSize) {
      for (let y = 0; y < canvas.height; y += blockSize) {
        context.fillStyle = Math.random() < 0.5 ? 'black' : 'white';
        context.fillRect(x, y, blockSize, blockSize);
      }
    }
    return canvas.toDataURL('image/png');
  });
  return decodeDataUrl(dataUrl);
}

function decodeDataUrl(dataUrl: string): Buffer {
  return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
}

test('markup in a saved name stays text', async ({ profile }) => {
  const name = '<img src=x> <b>Ben</b> & {{name}} $t(common.save)';

  await profile.getField('Name').fill(name);
  await profile.saveButton.click();
  await expect(profile.page.getByText('Profile saved')).toBeVisible();
  await profile.getButton('Back').click();

  await expect(profile.profileCard).toContainText(name);
  await expect(profile.profileCard).toHaveAccessibleName(`Edit profile, ${name}`);
});

test('a name over the limit is kept and refused beside its field', async ({ profile }) => {
  const nameField = profile.getField('Name');

  await nameField.fill('x'.repeat(61));
  await profile.saveButton.click();

  await expect(nameField).toHaveAccessibleDescription('The name can be at most 60 characters.');
  await expect(nameField).toHaveValue('x'.repeat(61));
});

test('a large photo is stored as a JPEG within the size limit', async ({ profile, workspace }) => {
  await profile.pickPhoto(await createNoiseImage(profile.page));
  await profile.saveButton.click();
  await expect(profile.page.getByText('Profile saved')).toBeVisible();

  const path = `${getWorkspaceCollectionPath(workspace.id, 'members')}/${workspace.operator.id}`;
  const avatarUrl = (await readDocument(path, memberSchema))?.avatar_url ?? '';
  expect(avatarUrl).toMatch(/^data:image\/jpeg;base64,\/9j\//);
  expect(decodeDataUrl(avatarUrl).byteLength).toBeLessThanOrEqual(MAX_AVATAR_BYTES);
});

test('a file that is not an image is refused', async ({ profile }) => {
  await profile.pickPhoto(Buffer.from('not an image'));

  await expect(profile.page.getByRole('alert')).toContainText('That photo couldn’t be used.');
});

test('Keep editing retains the typed name', async ({ profile }) => {
  await profile.getField('Name').fill('Benjamin');

  await profile.getButton('Back').click();
  await profile.getButton('Keep editing').click();

  await expect(profile.getField('Name')).toHaveValue('Benjamin');
});

test('Discard leaves the form without saving', async ({ profile }) => {
  await profile.getField('Name').fill('Benjamin');

  await profile.getButton('Back').click();
  await profile.getButton('Discard').click();

  await expect(profile.profileCard).toContainText('Ben Okafor');
});

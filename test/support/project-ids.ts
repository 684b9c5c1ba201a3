import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { resolveStackOutput } from '../../dev/stack/paths';
import { stack } from './stack';

// One empty file per project id. The emulator reports index usage per project but lists no projects.
const REGISTRY_DIRECTORY = resolveStackOutput(stack, 'project-ids');

/** Returns the id of an empty project in which no triggers fire, and records it for the index check. */
export function createProjectId(): string {
  const projectId = `demo-${randomBytes(6).toString('hex')}`;
  registerProjectId(projectId);
  return projectId;
}

export function resetProjectIds(): void {
  rmSync(REGISTRY_DIRECTORY, { recursive: true, force: true });
  registerProjectId(stack.projectId);
}

export function listProjectIds(): string[] {
  return readdirSync(REGISTRY_DIRECTORY);
}

function registerProjectId(projectId: string): void {
  mkdirSync(REGISTRY_DIRECTORY, { recursive: true });
  writeFileSync(path.join(REGISTRY_DIRECTORY, projectId), '');
}

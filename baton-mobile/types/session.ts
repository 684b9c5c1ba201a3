/** One user in one workspace. A new object is created at each sign-in and workspace switch. */
export interface Session {
  uid: string;
  workspaceId: string;
  memberId: string;
}

export interface AuthUser {
  uid: string;
  email: string;
}

export type Credentials = {
  token: string;
  userId: string;
  email: string | null;
  /** Set once the user has confirmed deletion and the server has accepted `token`. */
  isDeletionPending?: boolean;
};

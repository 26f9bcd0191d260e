import {
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type {Db} from '../database/open';

export const SESSION_SECONDS = 12 * 60 * 60;

const digest = (text: string): Buffer =>
  createHash('sha256').update(text.normalize()).digest();

/** Editors' sessions, kept in the database so that every server knows them. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly password: string,
  ) {}

  /** Gives a new session's token, if the password is right. */
  async start(typed: string, now: number): Promise<string | undefined> {
    if (!timingSafeEqual(digest(typed), digest(this.password))) {
      return undefined;
    }
    const token = randomBytes(32).toString('base64url');
    await this.db
      .deleteFrom('editorSession')
      .where('expiresAt', '<=', new Date(now).toISOString())
      .execute();
    await this.db
      .insertInto('editorSession')
      .values({
        id: this.idOf(token),
        expiresAt: new Date(now + SESSION_SECONDS * 1000).toISOString(),
      })
      .execute();
    return token;
  }

  async isLive(token: string, now: number): Promise<boolean> {
    const session = await this.db
      .selectFrom('editorSession')
      .select('id')
      .where('id', '=', this.idOf(token))
      .where('expiresAt', '>', new Date(now).toISOString())
      .executeTakeFirst();
    return session !== undefined;
  }

  async end(token: string): Promise<void> {
    await this.db
      .deleteFrom('editorSession')
      .where('id', '=', this.idOf(token))
      .execute();
  }

  // Keyed by the password, so that a new password matches no older session,
  // and a copy of the table gives away neither a token nor the password.
  private idOf(token: string): string {
    return createHmac('sha256', this.password).update(token).digest('hex');
  }
}

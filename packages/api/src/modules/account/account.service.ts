import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

@Injectable()
export class AccountService {
  constructor(private readonly database: DataSource) {}

  /** Every table cascades from the profile, but for sign-in codes, which exist before it does. */
  async erase(ownerId: string): Promise<void> {
    await this.database.query(
      `WITH erased AS (DELETE FROM profiles WHERE id = $1 RETURNING sign_in_email)
       DELETE FROM sign_in_codes USING erased WHERE email = sign_in_email`,
      [ownerId],
    );
  }
}

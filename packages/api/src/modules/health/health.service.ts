import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError } from '../../common/index.ts';

@Injectable()
export class HealthService {
  constructor(private readonly database: DataSource) {}

  async assertReady(): Promise<void> {
    try {
      await this.database.query('SELECT 1');
    } catch {
      throw new ApiError(503, 'unavailable', 'The database does not answer.');
    }
  }
}

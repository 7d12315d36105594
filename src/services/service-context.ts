import type { Database } from '@/api/database';
import type { ServiceDependencies } from '@/api/dependencies';

export interface ServiceContext extends ServiceDependencies {
  database: Database;
  /** Makes screens reload their queries after a write that no user action caused, such as an automatic arrival. */
  notifyDataChanged(): void;
}

export interface BackgroundService {
  /** Called once the database is open. The first frame does not wait for it. */
  start(): Promise<void>;
  /** Cancels timers and subscriptions. */
  stop(): void;
}

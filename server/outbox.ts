import { createHash } from 'node:crypto';
import { LruMap } from 'toad-cache';

import type { Mail, Mailer } from './mailer';

const MAX_DELIVERY_COUNT = 10_000;

export interface Outbox {
  /**
   * Sends `mail`, or returns the running or successful delivery of the same `mail` and `idempotencyKey`. It remembers
   * the last `MAX_DELIVERY_COUNT` deliveries, in memory and by hash.
   */
  sendOnce(mail: Mail, idempotencyKey: string | undefined): Promise<void>;
}

export function createOutbox(mailer: Mailer): Outbox {
  const deliveriesByHash = new LruMap<Promise<void>>(MAX_DELIVERY_COUNT);

  return {
    sendOnce(mail, idempotencyKey) {
      if (idempotencyKey === undefined) return mailer.sendMail(mail);
      const hash = createHash('sha256')
        .update(JSON.stringify([idempotencyKey, mail]))
        .digest('hex');
      let delivery = deliveriesByHash.get(hash);
      if (!delivery) {
        delivery = mailer.sendMail(mail);
        deliveriesByHash.set(hash, delivery);
        delivery.catch(() => deliveriesByHash.delete(hash));
      }
      return delivery;
    },
  };
}

import { expect, test } from 'vitest';
import { buildTransfer, buildUnsentItem } from '../testing/transferFactories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { convertTransferTimes } from './transfer';

const CREATED_AT_MS = 10 * DAY_MS;
const EDITED_AT_MS = CREATED_AT_MS - HOUR_MS;

const transfer = buildTransfer({
  createdAt: CREATED_AT_MS,
  items: [buildUnsentItem(undefined, { updatedAt: EDITED_AT_MS })],
});

test.each([DAY_MS, -DAY_MS])('shifts edit times by a clock offset of %i ms', (offsetMs) => {
  const { items } = convertTransferTimes(transfer, CREATED_AT_MS + offsetMs, 10 * MINUTE_MS);

  expect(items[0]?.changes[0]?.updatedAt).toBe(EDITED_AT_MS + offsetMs);
});

test('keeps edit times when the delay of the transfer explains the difference', () => {
  const { items } = convertTransferTimes(transfer, CREATED_AT_MS + MINUTE_MS, 10 * MINUTE_MS);

  expect(items[0]?.changes[0]?.updatedAt).toBe(EDITED_AT_MS);
});

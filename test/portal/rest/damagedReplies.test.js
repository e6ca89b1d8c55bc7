import * as fc from 'fast-check';

import { READERS } from '../../../dev/recordedPortal/readers';
import { openPortal } from '../../../src/portal/openPortal';
import { forAllAsync } from '../../support/forAll';
import { portalWith } from '../../support/portals';

/** Follows `turns` down into a JSON value and puts `junk` where they end. */
const damage = (value, [turn, ...turns], junk) => {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (turn === undefined || keys.length === 0) return junk;
  const key = keys[turn % keys.length];
  return Object.assign(value, { [key]: damage(value[key], turns, junk) });
};

const junkValue = fc.oneof(
  fc.jsonValue(),
  fc.constantFrom('', '-1', '99:99', '2026-02-31', '1e999', undefined)
);

test.each(Object.keys(READERS))(
  'a damaged reply to %s is rejected, or gives data that can be stored',
  (endpoint) =>
    forAllAsync(fc.array(fc.nat(), { maxLength: 6 }), junkValue, async (turns, junk) => {
      const getReply = async (path) =>
        JSON.stringify(damage(JSON.parse(await portalWith().getReply(path)), turns, junk));

      await READERS[endpoint](openPortal({ getReply }, 3)).then(
        (data) => expect(JSON.parse(JSON.stringify(data))).toEqual(data),
        (error) => expect(error).toMatchObject({ reason: 'malformed' })
      );
    })
);

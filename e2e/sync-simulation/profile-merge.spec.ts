import { expect, test } from '@playwright/test';

import { readProfile, updateProfile } from '@/features/profile/db/profile-queries';

import { createSyncedPhone } from './simulated-phone';
import { createAccount } from '../support/accounts';

for (const [description, isEarlierEditSyncedFirst] of [
  ['earlier', true],
  ['later', false],
] as const) {
  test(`offline edits to two fields both survive when the ${description} syncs first`, async () => {
    const { email } = await createAccount();
    const first = await createSyncedPhone({ email });
    const second = await createSyncedPhone({ email });
    await updateProfile(first.db, { examDate: '2027-06-15' });
    await updateProfile(second.db, { reminderTime: '18:30' });

    const phones = isEarlierEditSyncedFirst ? [first, second] : [second, first];
    for (const phone of [...phones, ...phones]) await phone.runSync();

    const expectedFields = { examDate: '2027-06-15', reminderTime: '18:30' };
    expect(await readProfile(first.db)).toMatchObject(expectedFields);
    expect(await readProfile(second.db)).toMatchObject(expectedFields);
  });
}

import { getOutcome } from '../support/callables';
import { createDependencies, storeCompany } from '../support/isolatedProject';
import { getCompanyByCode } from '@/functions/src/callables/getCompanyByCode';

describe('getCompanyByCode', () => {
  it('returns only the public fields, without sign-in', async () => {
    const { id, name, code } = await storeCompany({ logoUrl: 'logo.png', dispatchPhone: '040 1' });

    const company = await getCompanyByCode(createDependencies(), { data: { code } });

    expect(company).toEqual({ id, name, logoUrl: 'logo.png' });
  });

  it('ignores case and outer spaces', async () => {
    const { id, code } = await storeCompany();

    const data = { code: ` ${code.toLowerCase()} ` };

    expect(await getCompanyByCode(createDependencies(), { data })).toMatchObject({ id });
  });

  it.each(['UNKNOWN', '', 42])('refuses the code %p', async (code) => {
    const response = getCompanyByCode(createDependencies(), { data: { code } });

    expect(await getOutcome(response)).toBe('companyNotFound');
  });
});

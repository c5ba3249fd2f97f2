import { appendEntry, findNextEntry, type OutboxEntry } from './entries';

const refusal = { message: 'Enter a year', fieldErrors: {} };

function createPatch(id: string, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  return {
    id,
    resourceKey: 'listing:1',
    mergeKey: 'listing:1',
    method: 'patch',
    url: '/me/listings/1',
    description: 'Changes',
    wasAttempted: false,
    ...overrides,
  };
}

function createPublish(id: string, overrides: Partial<OutboxEntry> = {}): OutboxEntry {
  const url = '/me/listings/1/publish';
  return createPatch(id, {
    mergeKey: undefined,
    method: 'post',
    url,
    isBlocking: false,
    ...overrides,
  });
}

const getIds = (entries: OutboxEntry[]) => entries.map(({ id }) => id);

describe('appendEntry', () => {
  it('merges a patch into an unsent create, with the later value winning', () => {
    const create = createPatch('a', { method: 'post', body: { make: 'Hino', year: 2018 } });

    const entries = appendEntry([create], createPatch('b', { body: { year: 2019 } }));

    expect(entries).toMatchObject([{ method: 'post', body: { make: 'Hino', year: 2019 } }]);
  });

  it('does not merge into a request that the server may have received', () => {
    const entries = appendEntry([createPatch('a', { wasAttempted: true })], createPatch('b'));

    expect(getIds(entries)).toEqual(['a', 'b']);
  });

  it('does not merge across a publish', () => {
    const entries = appendEntry([createPatch('a'), createPublish('b')], createPatch('c'));

    expect(getIds(entries)).toEqual(['a', 'b', 'c']);
  });

  it('merges a correction into the refused request, which clears the refusal', () => {
    const refusedPatch = createPatch('a', { body: { year: 19 }, wasAttempted: true, refusal });

    const entries = appendEntry(
      [refusedPatch, createPublish('b')],
      createPatch('c', { body: { year: 2019 } }),
    );

    expect(entries).toMatchObject([{ body: { year: 2019 }, refusal: undefined }, { id: 'b' }]);
  });

  it('replaces a refused publish with its repeat', () => {
    const entries = appendEntry([createPublish('a', { refusal })], createPublish('b'));

    expect(getIds(entries)).toEqual(['b']);
  });
});

describe('findNextEntry', () => {
  it('passes over the requests behind a refusal to another resource', () => {
    const otherPatch = createPatch('c', { resourceKey: 'listing:2' });
    const entries = [createPatch('a', { refusal }), createPublish('b'), otherPatch];

    expect(findNextEntry(entries, new Set())).toBe(otherPatch);
  });

  it('continues behind a refusal that is not blocking', () => {
    const entries = [createPublish('a', { refusal }), createPatch('b')];

    expect(findNextEntry(entries, new Set())?.id).toBe('b');
  });
});

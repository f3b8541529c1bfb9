import { CoalescingWriter } from '@/domain/CoalescingWriter';

function createWriter(mergeValues?: (earlierValue: string, laterValue: string) => string) {
  const storeValue = jest.fn(async (_value: string) => undefined);
  return { storeValue, writer: new CoalescingWriter<string>(storeValue, mergeValues) };
}

describe('CoalescingWriter', () => {
  it('starts a write synchronously when none is active', () => {
    const { storeValue, writer } = createWriter();

    void writer.writeValue('N');

    expect(storeValue.mock.calls).toEqual([['N']]);
  });

  it('stores only the last of the values that arrive during a write', async () => {
    const { storeValue, writer } = createWriter();

    await Promise.all(['N', 'Nu', 'Nur'].map((text) => writer.writeValue(text)));

    expect(storeValue.mock.calls).toEqual([['N'], ['Nur']]);
  });

  it('combines the values that arrive during a write with mergeValues', async () => {
    const { storeValue, writer } = createWriter((earlier, later) => earlier + later);

    await Promise.all(['N', 'u', 'r'].map((text) => writer.writeValue(text)));

    expect(storeValue.mock.calls).toEqual([['N'], ['ur']]);
  });

  it('starts the pending write synchronously on a flush', () => {
    const { storeValue, writer } = createWriter();
    for (const text of ['N', 'Nu']) void writer.writeValue(text);

    writer.flushPendingWrite();

    expect(storeValue.mock.calls).toEqual([['N'], ['Nu']]);
  });

  it('runs the pending write after a failed write', async () => {
    const { storeValue, writer } = createWriter();
    storeValue.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const results = await Promise.allSettled(['N', 'Nu'].map((text) => writer.writeValue(text)));

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('rejects for every value that shared a failed write', async () => {
    const { storeValue, writer } = createWriter();
    storeValue.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    const results = await Promise.allSettled(
      ['N', 'Nu', 'Nur'].map((text) => writer.writeValue(text)),
    );

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected']);
  });
});

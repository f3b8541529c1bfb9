import { screen } from '@testing-library/react-native';

import { goToStep, launchBuilder } from '@test/support/cv/builderHarness';
import { buildCvContent } from '@test/support/cv/sampleCvs';
import { fillField, pressButton, selectOption } from '@test/support/testApp';

describe('export', () => {
  it('prints the HTML that the preview shows', async () => {
    const app = await launchBuilder('preview');
    await selectOption('Compact');
    await pressButton(/^A4 paper/);

    await pressButton('Export PDF');

    expect(app.services.printPdf).toHaveBeenCalledWith(
      screen.getByLabelText('Your CV').props.children,
      'letter',
    );
  });

  it("shares a file from the account's directory, whatever the version's name", async () => {
    const app = await launchBuilder('preview', { name: '简历 / Müller #2' });

    await pressButton('Export PDF');

    expect(app.services.sharePdf).toHaveBeenCalledWith({
      uri: 'file:///cv-exports/Amara-Okafor-CV.pdf',
      fileName: 'Amara-Okafor-CV.pdf',
    });
    expect(
      Buffer.from(await app.fileStore.readBytes('cv-exports/Amara-Okafor-CV.pdf')).toString(),
    ).toBe('%PDF-1.7');
  });

  it('opens the field of a placeholder instead of printing', async () => {
    const languages = [{ id: 'french', name: 'French', proficiency: '[your level]' }];
    const app = await launchBuilder('preview', { content: buildCvContent({ languages }) });

    await pressButton('Export PDF');

    expect(screen.getByLabelText('Level (optional)')).toHaveProp('autoFocus', true);
    expect(app.services.printPdf).not.toHaveBeenCalled();
  });

  it('reports a printing failure', async () => {
    const app = await launchBuilder('preview');
    app.services.printPdf.mockRejectedValue(new Error('Printing failed'));

    await pressButton('Export PDF');

    expect(screen.getByText(/^We couldn't make the PDF/)).toBeOnTheScreen();
  });

  it('prints and keeps text typed after the token has expired', async () => {
    const app = await launchBuilder('summary');
    app.api.stubFailure('GET /account', 'unauthorized');
    await fillField('Your summary', 'Typed just now.');
    await goToStep('Preview');

    await pressButton('Export PDF');
    await app.launchBuilder();

    expect(app.services.printPdf.mock.calls[0][0]).toContain('Typed just now.');
    expect((await app.readCv()).content.summary).toBe('Typed just now.');
  });
});

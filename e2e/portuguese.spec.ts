import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';
import {
  expect,
  expectAccessible,
  field,
  PASSWORD,
  shown,
  tap,
  test,
} from './harness';

test.use({
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
  viewport: { width: 320, height: 568 },
  geolocation: { latitude: -30.03, longitude: -51.23 },
  permissions: ['geolocation'],
});

const catalogue = await formatter().parse(
  readFileSync('client/locales/pt-BR.po', 'utf8'),
  { locale: 'pt-BR', sourceLocale: 'en', filename: '' },
);
const translations = new Set(
  Object.values(catalogue!).map(({ translation }) => translation),
);
const english = new Set(
  Object.entries(catalogue!)
    .map(([id, { message = id }]) => message)
    .filter((message) => !translations.has(message)),
);

test('a barber in Porto Alegre gets from Welcome to a completed visit in Portuguese', async ({
  page,
}) => {
  async function readAndTap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await expect(
        page
          .getByLabel(name, { exact: true })
          .or(shown(page, name))
          .filter({ visible: true })
          .first(),
      ).toBeVisible();
      const lines = (await page.locator('body').innerText()).split('\n');
      expect(
        lines.filter((line) => english.has(line) || /\d\s[AP]M/.test(line)),
      ).toEqual([]);
      await expectAccessible(page);
      await tap(page, name);
    }
  }

  await page.goto('/');
  await readAndTap('Criar conta');
  await field(page, 'Nome completo').fill('João Lima');
  await field(page, 'E-mail').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Senha', { exact: true }).fill(PASSWORD);
  await readAndTap(
    'Criar conta',
    'Barbeiro',
    'Continuar como barbeiro',
    'Avançar',
  );
  await expect(shown(page, 'Preencha “Nome”')).toBeVisible();
  await field(page, 'Nome da barbearia').fill('Navalha de Ouro');
  await readAndTap('Avançar', 'Pular por enquanto', 'Estou na barbearia agora');
  await expect(shown(page, 'BRL')).toBeVisible();
  await page
    .getByLabel('Endereço', { exact: true })
    .fill('Rua dos Andradas, 1001');
  await readAndTap('Avançar', 'Corte');
  await field(page, 'Preço de Corte').fill('35 reais');
  await readAndTap(
    'Avançar',
    'Abrir minha barbearia',
    'Ir para a agenda',
    'Novo agendamento',
  );
  await page.getByLabel('Nome ou telefone').fill('Zé');
  await readAndTap(
    /como novo cliente$/,
    'Agora',
    'Agendar',
    /Zé, Corte, Confirmado/,
    'Concluir',
    'Concluir atendimento',
  );
  await expect(shown(page, 'Rendeu 10 pontos')).toBeVisible();
  await readAndTap('Voltar', 'Barbearia', 'Faturamento', 'Voltar');
});

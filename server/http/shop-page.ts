import { clientOver } from '@barbershop/core/contract/client';
import type { Service } from '@barbershop/core/contract/services';
import type { Shop } from '@barbershop/core/contract/shops';
import { phrase, worded } from '@barbershop/core/language/phrase';
import { formatMoney } from '@barbershop/core/money';
import { Refusal } from '@barbershop/core/refusal';
import escapeHtml from 'escape-html';
import type { RequestHandler } from 'express';
import type { Backend } from '../backend';
import { dispatch } from '../routes/dispatch';
import { inLanguage } from '../services/speakers';
import { languageOf } from './language';

function headOf(shop: Shop, publicUrl: string): string {
  const description = shop.about ?? shop.address;
  const photoUrl = shop.photoUrl ?? shop.gallery[0]?.url;
  const tags = {
    type: 'website',
    title: shop.name,
    description,
    url: shop.url,
    image: photoUrl && publicUrl + photoUrl,
  };
  return [
    `<title>${escapeHtml(shop.name)}</title>`,
    `<meta name="description" content="${escapeHtml(description)}">`,
    ...Object.entries(tags).flatMap(([tag, text]) =>
      text ? `<meta property="og:${tag}" content="${escapeHtml(text)}">` : [],
    ),
  ].join('');
}

/** What a visitor reads while the app is still on its way. */
function firstSightOf(shop: Shop, services: Service[]): string {
  const rows = services.map(({ name, priceCents, priceFrom }) => {
    const price = formatMoney(priceCents, shop.currency);
    return `<li><span>${escapeHtml(name)}</span><b>${escapeHtml(priceFrom ? worded(phrase('from {price}', { price })) : price)}</b></li>`;
  });
  return `<div id="first-sight"><header></header><h1>${escapeHtml(shop.name)}</h1><p>${escapeHtml(shop.address)}</p><ul>${rows.join('')}</ul></div>`;
}

/** The app's page with a listed shop's name, text and photo in it, for a chat's preview. */
export function shopPage(
  backend: Backend,
  readIndex: () => Promise<string>,
): RequestHandler<{ slug: string }> {
  return async (request, response) => {
    const language = languageOf(request);
    const visitor = clientOver((name, input) =>
      dispatch(backend, name, {
        token: undefined,
        address: request.ip ?? '',
        language,
        readInput: () => input,
      }),
    );
    const index = await readIndex();
    response.set({ 'Cache-Control': 'no-cache', Vary: 'Accept-Language' });
    try {
      const shop = await visitor.readPublicShop(request.params);
      const { items } = await visitor.listServices({ shopId: shop.id });
      response.send(
        index
          .replace(
            '<div id="root">',
            (root) =>
              inLanguage(language, () => firstSightOf(shop, items)) + root,
          )
          .replace(/<title>.*?<\/title>/, () =>
            headOf(shop, backend.settings.publicUrl),
          ),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The app says that there is no such page, or shows it to someone who is signed in.
      response.status(error.status).send(index);
    }
  };
}

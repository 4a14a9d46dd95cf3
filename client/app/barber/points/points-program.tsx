import { typedCount } from '@barbershop/core/contract/fields';
import { type Shop, shopSettings } from '@barbershop/core/contract/shops';
import { phrase } from '@barbershop/core/language/phrase';
import { priceText } from '@barbershop/core/money';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import Target from 'lucide-react-native/icons/target';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { PriceField, typedPrice } from '@/components/shops/price-field';
import { Button } from '@/components/ui/button';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Section } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { toast } from '@/services/toast';
import { ProgramPreview } from './program-preview';
import { ServicePoints } from './service-points';
import { ThresholdReview } from './threshold-review';

const WORTHS = ['service', 'amount', 'gift'] as const;
type Worth = (typeof WORTHS)[number];
type Terms = Pick<
  Shop,
  | 'rewardDescription'
  | 'pointsRewardThreshold'
  | 'rewardValueCents'
  | 'referralPoints'
>;
type Typed = Record<keyof Terms, string>;

const rules = shopSettings.shape;
const typedThreshold = typedCount(phrase('Points per reward')).pipe(
  rules.pointsRewardThreshold,
);

function worthOf({ rewardValueCents: cents }: Terms): Worth {
  if (cents === null) return 'service';
  return cents === 0 ? 'gift' : 'amount';
}

function termsForm(worth: Worth, currency: string): z.ZodType<Terms, Typed> {
  return z.object({
    rewardDescription: rules.rewardDescription,
    pointsRewardThreshold: typedThreshold,
    rewardValueCents:
      worth === 'amount'
        ? typedPrice(currency)
        : z.string().transform(() => (worth === 'gift' ? 0 : null)),
    referralPoints: z
      .string()
      .transform((text) => text.trim() || '0')
      .pipe(typedCount(phrase('Points for a friend')))
      .pipe(rules.referralPoints),
  });
}

function asTyped(shop: Shop): Typed {
  return {
    rewardDescription: shop.rewardDescription,
    pointsRewardThreshold: String(shop.pointsRewardThreshold),
    rewardValueCents: shop.rewardValueCents
      ? priceText(shop.rewardValueCents, shop.currency)
      : '',
    referralPoints: String(shop.referralPoints || ''),
  };
}

export function PointsProgram({
  navigation,
}: RouteProps<'PointsProgram'>): ReactElement {
  const shop = useOwnShop();
  const shopId = shop.id;
  const services = useCall('listServices', { shopId }, { background: true });
  const overview = useCall(
    'readPointsOverview',
    { shopId },
    { background: true },
  );
  const [chosenWorth, setWorth] = useState<Worth>();
  const worth = chosenWorth ?? worthOf(shop);
  const schema = termsForm(worth, shop.currency);
  const form = useEditForm(schema, asTyped(shop));
  const dirty = form.formState.isDirty || worth !== worthOf(shop);
  const lastChange = overview.data?.lastChange ?? null;
  const typed = useWatch({ control: form.control });
  const [reviewing, setReviewing] = useState<Partial<Terms> | null>(null);
  useDiscardGuard(dirty);

  const save = useCallMutation('editShop', {
    form,
    onDone: (saved) => {
      setReviewing(null);
      setWorth(undefined);
      form.reset(asTyped(saved), { keepDirtyValues: false });
      toast.success(t`Points program saved`);
    },
  });
  const submit = form.handleEdits((edited) => {
    const edits = {
      ...edited,
      ...(worth !== worthOf(shop) && {
        rewardValueCents: schema.parse(form.getValues()).rewardValueCents,
      }),
    };
    const changesThreshold =
      (edits.pointsRewardThreshold ?? shop.pointsRewardThreshold) !==
      shop.pointsRewardThreshold;
    if (changesThreshold && overview.data?.holders !== 0) setReviewing(edits);
    else void save.run({ shopId, ...edits });
  });
  const threshold =
    typedThreshold.safeParse(typed.pointsRewardThreshold).data ??
    shop.pointsRewardThreshold;

  return (
    <Page
      title={t`Points program`}
      action={
        <IconButton
          icon={ChartColumn}
          label={t`Points overview`}
          onPress={() =>
            navigation.navigate('PointsOverview', undefined, { pop: true })
          }
        />
      }
      footer={
        <WriteButton
          write={save}
          label={t`Save`}
          disabled={!dirty}
          onPress={submit}
        />
      }
    >
      <ProgramPreview
        reward={typed.rewardDescription?.trim() || shop.rewardDescription}
        threshold={threshold}
        services={services.data?.items}
      />
      <FormField
        control={form.control}
        name="rewardDescription"
        label={t`Reward`}
        icon={Gift}
        hint={t`What customers get, such as “Free haircut”.`}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('pointsRewardThreshold')}
      />
      <ChoiceChips
        label={t`What it is worth`}
        options={WORTHS}
        value={worth}
        nameOf={(each) =>
          ({
            service: t`A free service`,
            amount: t`An amount off`,
            gift: t`A gift`,
          })[each]
        }
        onChange={setWorth}
      />
      {worth === 'amount' && (
        <PriceField
          control={form.control}
          name="rewardValueCents"
          currency={shop.currency}
          label={t`Amount off`}
          icon={Banknote}
        />
      )}
      <FormField
        control={form.control}
        name="pointsRewardThreshold"
        label={t`Points per reward`}
        icon={Target}
        inputMode="numeric"
        hint={t`It applies to everyone. Points never expire.`}
        onSubmitEditing={() => submit()}
      />
      {lastChange && !dirty && (
        <Button
          compact
          variant="plain"
          icon={Undo2}
          label={t`Undo the change from ${lastChange.from} to ${lastChange.to}`}
          onPress={() =>
            setReviewing({ pointsRewardThreshold: lastChange.from })
          }
        />
      )}
      <FormField
        control={form.control}
        name="referralPoints"
        label={t`Points for a friend`}
        icon={UserRoundPlus}
        inputMode="numeric"
        placeholder={t`Off`}
        hint={t`A customer and the friend they bring each get these after the friend’s first visit.`}
      />
      <Section title={t`What each service earns`}>
        <QueryState query={services}>
          {({ items }) => (
            <ServicePoints services={items} threshold={threshold} />
          )}
        </QueryState>
      </Section>
      {reviewing?.pointsRewardThreshold && (
        <ThresholdReview
          lastChange={lastChange}
          threshold={reviewing.pointsRewardThreshold}
          write={save}
          onSave={(choices) =>
            save.run({
              shopId,
              ...reviewing,
              ...choices,
              expectedThreshold: shop.pointsRewardThreshold,
            })
          }
          onClose={() => setReviewing(null)}
        />
      )}
    </Page>
  );
}

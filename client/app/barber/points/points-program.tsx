import { shopSettings } from '@barbershop/core/contract/shops';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useDiscardGuard } from '@/components/discard-guard';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { typedCount } from '@/services/typed-count';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/stack';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { ProgramPreview } from './program-preview';
import { ServicePoints } from './service-points';
import { ThresholdReview } from './threshold-review';

const typedTerms = z.object({
  rewardDescription: shopSettings.shape.rewardDescription,
  pointsRewardThreshold: typedCount('Points per reward').pipe(
    shopSettings.shape.pointsRewardThreshold,
  ),
});
type Terms = z.output<typeof typedTerms>;

function asTyped(terms: Terms): z.input<typeof typedTerms> {
  return {
    rewardDescription: terms.rewardDescription,
    pointsRewardThreshold: String(terms.pointsRewardThreshold),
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
  const form = useCheckedForm(typedTerms, asTyped(shop));
  const typed = useWatch({ control: form.control });
  const [reviewing, setReviewing] = useState<Terms | null>(null);
  useDiscardGuard(form.formState.isDirty);

  const save = useWrite('editShop', {
    form,
    onDone: (saved) => {
      setReviewing(null);
      form.reset(asTyped(saved));
      toast.success('Points program saved');
    },
  });
  const submit = form.handleSubmit((terms) => {
    const raised = terms.pointsRewardThreshold > shop.pointsRewardThreshold;
    if (raised && overview.data?.holders !== 0) setReviewing(terms);
    else void save.run({ shopId, ...terms });
  });
  const threshold =
    typedTerms.shape.pointsRewardThreshold.safeParse(
      typed.pointsRewardThreshold,
    ).data ?? shop.pointsRewardThreshold;

  return (
    <Page
      title="Points program"
      action={
        <IconButton
          icon={ChartColumn}
          label="Points overview"
          onPress={() =>
            navigation.navigate('PointsOverview', undefined, { pop: true })
          }
        />
      }
      footer={
        <WriteButton
          write={save}
          label="Save"
          disabled={!form.formState.isDirty}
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
        label="Reward"
        icon={Gift}
        hint="What customers get, such as “Free haircut”."
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('pointsRewardThreshold')}
      />
      <FormField
        control={form.control}
        name="pointsRewardThreshold"
        label="Points per reward"
        icon={Target}
        inputMode="numeric"
        hint="It applies to everyone. Points never expire."
        onSubmitEditing={() => submit()}
      />
      <Section title="What each service earns">
        <QueryState query={services}>
          {({ items }) => (
            <ServicePoints services={items} threshold={threshold} />
          )}
        </QueryState>
      </Section>
      {reviewing && (
        <ThresholdReview
          threshold={reviewing.pointsRewardThreshold}
          write={save}
          onSave={(keepProgress) =>
            save.run({ shopId, ...reviewing, keepProgress })
          }
          onClose={() => setReviewing(null)}
        />
      )}
    </Page>
  );
}

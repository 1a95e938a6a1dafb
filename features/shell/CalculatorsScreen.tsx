import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { TopBar } from '@/components/ui/TopBar';
import { CompareButton, ScenarioList } from '@/features/rent';
import { SyrupCalculator, usePrescription } from '@/features/syrup';
import { useKeyboardVisible } from '@/hooks/useCramped';
import { usePreference } from '@/hooks/usePreference';

export function CalculatorsScreen() {
  const { t } = useTranslation();
  const [calculator, setCalculator] = usePreference('calculator', ['syrup', 'rent']);
  // Held here, so that a look at the rent scenarios does not clear the prescription.
  const prescription = usePrescription();
  const typing = useKeyboardVisible();
  return (
    <Screen tab>
      <TopBar title={t('shell.tabs.calculators')}>
        {calculator === 'syrup' ? (
          <Button
            variant="plain"
            small
            icon="refresh"
            label={t('syrup.reset')}
            onPress={prescription.reset}
          />
        ) : (
          <CompareButton />
        )}
      </TopBar>
      {!typing && (
        <Pinned>
          <Segmented
            label={t('shell.calculators.label')}
            options={[
              { value: 'syrup', label: t('shell.calculators.syrup'), icon: 'flask-outline' },
              { value: 'rent', label: t('shell.calculators.rent'), icon: 'storefront-outline' },
            ]}
            value={calculator}
            onChange={setCalculator}
          />
        </Pinned>
      )}
      {calculator === 'syrup' ? <SyrupCalculator prescription={prescription} /> : <ScenarioList />}
    </Screen>
  );
}

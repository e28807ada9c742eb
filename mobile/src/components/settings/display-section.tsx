import { COORDINATE_FORMATS, formatCoordinate, LANGUAGES, UNIT_SYSTEMS, type Language } from '@bringsel/core';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Languages from 'lucide-react-native/icons/languages';
import Ruler from 'lucide-react-native/icons/ruler';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { updateProfile } from '../../lib/account/update-profile';
import { THEME_CHOICES, usePreferences } from '../../lib/preferences';
import { useProfile, useSession } from '../../lib/session/hooks';
import { RowGroup, Section } from '../ui';
import { ChoiceRow } from './choice-row';

const EXAMPLE_PLACE = { lat: 49.48745, lon: 8.46622 };

/** Each in its own words, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch' };

export function DisplaySection() {
  const { t } = useTranslation();
  const session = useSession();
  const profile = useProfile();
  const chosenTheme = usePreferences(({ theme }) => theme);
  return (
    <Section title={t('settings.display')}>
      <RowGroup>
        <ChoiceRow
          icon={Ruler}
          title={t('settings.units')}
          values={UNIT_SYSTEMS}
          value={profile.units}
          labelOf={(units) => t(`settings.unitSystems.${units}.name`)}
          exampleOf={(units) => t(`settings.unitSystems.${units}.example`)}
          onChange={(units) => updateProfile(session, { units })}
        />
        <ChoiceRow
          icon={Crosshair}
          title={t('settings.coordinateFormat')}
          values={COORDINATE_FORMATS}
          value={profile.coordFormat}
          labelOf={(format) => t(`settings.coordinateFormats.${format}`)}
          exampleOf={(format) => formatCoordinate(EXAMPLE_PLACE, format)}
          onChange={(coordFormat) => updateProfile(session, { coordFormat })}
        />
        <ChoiceRow
          icon={Languages}
          title={t('settings.language')}
          values={LANGUAGES}
          value={profile.language}
          labelOf={(language) => LANGUAGE_NAMES[language]}
          onChange={(language) => updateProfile(session, { language })}
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.theme')}
          values={THEME_CHOICES}
          value={chosenTheme}
          labelOf={(theme) => t(`settings.themes.${theme}`)}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
      </RowGroup>
    </Section>
  );
}

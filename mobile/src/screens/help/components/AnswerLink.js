import { Button } from '../../../components/Button';
import { useDependencies } from '../../../context/DependenciesContext';
import { useOpenDeepLink } from '../../../hooks/useOpenDeepLink';

/** Opens the screen at `deepLink`, or dials `emergencyNumber`. */
export function AnswerLink({ label, deepLink, emergencyNumber }) {
  const { device, reportError } = useDependencies();
  const openDeepLink = useOpenDeepLink();

  if (deepLink)
    return <Button variant="secondary" label={label} onPress={() => openDeepLink(deepLink)} />;
  return (
    <Button
      variant="destructive"
      icon="call"
      label={label}
      onPress={() => device.systemApps.openUrl(`tel:${emergencyNumber}`).catch(reportError)}
    />
  );
}

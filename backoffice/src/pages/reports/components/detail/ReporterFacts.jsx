import { Anchor, Skeleton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import {
  IoAlertCircleOutline,
  IoCallOutline,
  IoIdCardOutline,
  IoMailOutline,
  IoPersonRemoveOutline,
} from 'react-icons/io5';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { useCallable } from '../../../../hooks/useCallable.js';
import { Fact } from './Fact.jsx';

const ICONS_BY_FIELD = {
  nationalId: IoIdCardOutline,
  phone: IoCallOutline,
  email: IoMailOutline,
  affectedId: IoIdCardOutline,
};

function MaskedFact({ reportId, field, maskedValue }) {
  const { t } = useTranslation();
  const reveal = useCallable('revealReporterField');
  const label = t(`reports.reporter.fields.${field}`);

  return (
    <>
      <Fact icon={ICONS_BY_FIELD[field]}>
        {`${label}: ${reveal.data?.value ?? maskedValue}`}
        {reveal.data ? (
          ` · ${t('reports.reporter.recorded')}`
        ) : (
          <Anchor
            component="button"
            size="xs"
            fw={600}
            ml="xs"
            title={t('reports.reporter.revealHint')}
            aria-label={`${t('reports.reporter.reveal')}: ${label}`}
            disabled={reveal.isPending}
            onClick={() => reveal.mutate({ reportId, field })}
          >
            {t(reveal.isPending ? 'common.loading' : 'reports.reporter.reveal')}
          </Anchor>
        )}
      </Fact>
      <ErrorAlert error={reveal.error} />
    </>
  );
}

/** `query` holds the result of `getReporter`. */
export function ReporterFacts({ reportId, query }) {
  const { t } = useTranslation();

  if (query.error) {
    return (
      <Fact icon={IoAlertCircleOutline}>
        {t('reports.reporter.loadFailed')}
        <Anchor component="button" size="xs" fw={600} ml="xs" onClick={() => query.refetch()}>
          {t('common.retry')}
        </Anchor>
      </Fact>
    );
  }
  if (!query.data) {
    return <Skeleton role="progressbar" aria-label={t('common.loading')} height={44} width="60%" />;
  }

  const { shortName, identifiers } = query.data;
  return (
    <>
      {!shortName && <Fact icon={IoPersonRemoveOutline}>{t('reports.reporter.missing')}</Fact>}
      {Object.keys(ICONS_BY_FIELD)
        .filter((field) => identifiers[field])
        .map((field) => (
          <MaskedFact
            key={field}
            reportId={reportId}
            field={field}
            maskedValue={identifiers[field]}
          />
        ))}
    </>
  );
}

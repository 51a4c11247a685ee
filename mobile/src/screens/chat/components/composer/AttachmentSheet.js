import { MESSAGE_KINDS, VIDEO_MAX_SECONDS } from '@mapire/domain/chat';
import { formatFileSize } from '@mapire/domain/media';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { RowGroup } from '../../../../components/Card';
import { ConfirmPanel } from '../../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { IconText } from '../../../../components/IconText';
import { ListRow } from '../../../../components/ListRow';
import { SheetModal, SheetPanel } from '../../../../components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { useCanUploadMedia } from '../../../../hooks/useCapabilities';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { ATTACHMENT_SOURCES } from '../../hooks/useAttachmentPicker';
import { AttachmentPreview, PREVIEW_HEIGHT } from './AttachmentPreview';

const TONES_BY_KIND = { image: 'primary', video: 'pink' };

function SourceList({ onSelect }) {
  const { t } = useTranslation();
  if (!useCanUploadMedia()) {
    return (
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        message={t('chat.attachments.unavailable')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {Object.entries(ATTACHMENT_SOURCES).map(([name, source]) => (
          <ListRow
            key={name}
            icon={source.icon}
            tone={TONES_BY_KIND[source.kind]}
            title={t(`chat.attachments.${name}`)}
            onPress={() => onSelect(source)}
          />
        ))}
      </RowGroup>
      <IconText icon="information-circle-outline">
        {t('chat.attachments.hint', {
          maxSeconds: VIDEO_MAX_SECONDS,
          maxSize: formatFileSize(MESSAGE_KINDS.video.maxBytes),
        })}
      </IconText>
    </>
  );
}

function SheetContent({ draft, picker }) {
  const { picking, attachments, releaseAttachments } = picker;
  if (picking.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock height={PREVIEW_HEIGHT} />
      </Skeleton>
    );
  }
  if (attachments.length === 0) return <SourceList onSelect={picking.run} />;
  return <AttachmentPreview attachments={attachments} draft={draft} onSent={releaseAttachments} />;
}

/**
 * Offers the sources, and then previews what was picked. It stays open behind the system picker,
 * which iOS cannot present while a sheet is closing.
 */
export function AttachmentSheet({ draft, picker }) {
  const { t } = useTranslation();
  const { sheet, picking, attachments, discardAttachments } = picker;
  const confirmation = useDisclosure();
  if (!sheet.isOpen) return null;

  const count = attachments.length;
  if (confirmation.isOpen) {
    return (
      <SheetModal onClose={confirmation.close}>
        <ConfirmPanel
          onClose={confirmation.close}
          title={t('chat.attachments.discardTitle')}
          message={t('chat.attachments.discardMessage')}
          confirmLabel={t('chat.discardConfirm')}
          onConfirm={discardAttachments}
        />
      </SheetModal>
    );
  }

  const titleKey = attachments[0]?.kind ?? 'title';
  const closeSheet = count > 0 ? confirmation.open : discardAttachments;
  return (
    <SheetModal onClose={closeSheet}>
      <SheetPanel onClose={closeSheet} title={t(`chat.attachments.${titleKey}`, { count })}>
        <ErrorBanner error={picking.error} />
        <SheetContent draft={draft} picker={picker} />
      </SheetPanel>
    </SheetModal>
  );
}

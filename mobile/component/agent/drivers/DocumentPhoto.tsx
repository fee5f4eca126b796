import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Footnote, IconButton, ServerImage } from '@/component/common';

const HEIGHT = 320;
/** Large enough to read the small print of an A4 page. */
const ENLARGED = { width: 1200, height: 1200 };

/** Never cached, so that each look reaches the server and is recorded. */
export function DocumentPhoto({ id, label }: { id: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const frame = useRef<ScrollView>(null);
  const showMiddle = (_width: number, height: number): void =>
    frame.current?.scrollTo({ y: (height - HEIGHT) / 2, animated: false });
  return (
    <>
      <View className="overflow-hidden rounded-card bg-field" style={{ height: HEIGHT }}>
        <ScrollView ref={frame} nestedScrollEnabled onContentSizeChange={showMiddle}>
          <ScrollView horizontal contentContainerStyle={enlarged ? ENLARGED : { flexGrow: 1, height: HEIGHT }}>
            <ServerImage path={`/desk/documents/${id}/photo`} label={label} contentFit="contain" cachePolicy="none" />
          </ScrollView>
        </ScrollView>
        <View className="absolute right-3 top-3">
          <IconButton
            tone="white"
            icon={enlarged ? 'contract' : 'expand'}
            label={t(enlarged ? 'agent.drivers.zoomOut' : 'agent.drivers.zoomIn')}
            onPress={() => setEnlarged(!enlarged)}
          />
        </View>
      </View>
      <Footnote icon="eye-outline" text={t('agent.lookRecorded')} />
    </>
  );
}

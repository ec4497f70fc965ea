import type { Feature } from '@wildland/core/model/feature';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../../../ui/ListGroup';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { useAuthorName } from '../useAuthorName';
import { useFormatTime } from '../useFormatTime';

const ATTRIBUTE_PAGE_SIZE = 12;

const CAPTURE_METHOD_NAMES: Record<Feature['captureMethod'], string> = {
  drawn: 'Drawn on the map',
  gps: 'GPS position',
  track: 'GPS track',
  typed: 'Typed coordinates',
  projected: 'Bearing and distance',
  imported: 'Imported file',
};

/** Who mapped a feature, when and how, and the attributes that it was imported with. */
export function FeatureRecord({ feature }: { feature: Feature }): ReactNode {
  const authorName = useAuthorName(feature);
  const formatTime = useFormatTime();
  const [attributeLimit, setAttributeLimit] = useState(ATTRIBUTE_PAGE_SIZE);
  const attributes = Object.entries(feature.attributes);

  return (
    <>
      <Section title="Record">
        <ListGroup>
          {authorName !== undefined && <ListRow title="Added by" value={authorName} />}
          <ListRow title="Added" value={formatTime(feature.createdAt)} />
          <ListRow title="Last changed" value={formatTime(feature.updatedAt)} />
          <ListRow title="Source" value={CAPTURE_METHOD_NAMES[feature.captureMethod]} />
        </ListGroup>
      </Section>
      {attributes.length > 0 && (
        <Section title="From the file">
          <ListGroup>
            {attributes.slice(0, attributeLimit).map(([name, value]) => (
              <ListRow key={name} title={name} subtitle={String(value)} />
            ))}
            {attributes.length > attributeLimit && (
              <ListRow
                title="Show more"
                titleColor="primary"
                trailing={null}
                onPress={() => setAttributeLimit(attributeLimit * 4)}
              />
            )}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

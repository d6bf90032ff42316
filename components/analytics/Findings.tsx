import { useState, type ReactElement } from 'react';

import { CatchFlyPicture } from '@/components/catches/CatchFlyPicture';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { MIN_SAMPLE_SIZE, type Finding } from '@/lib/domain/analytics/findings';

import { CatchesSheet } from './CatchesSheet';

function FindingRow({ text, catches }: Finding): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={text}
        leading={
          <CatchFlyPicture
            flyId={catches[0].flyId}
            className="h-[54px] w-[72px]"
          />
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CatchesSheet
          title={text}
          catches={catches}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function Findings({ findings }: { findings: Finding[] }): ReactElement {
  return (
    <Section title="What's working">
      {findings.length === 0 ? (
        <Banner
          icon="lightbulb-on-outline"
          title="No clear pattern yet"
          message={`It takes ${MIN_SAMPLE_SIZE} fish in the same conditions, with one fly well ahead.`}
        />
      ) : (
        <Card className="px-2">
          {findings.map((finding, index) => (
            <FindingRow key={index} {...finding} />
          ))}
        </Card>
      )}
    </Section>
  );
}

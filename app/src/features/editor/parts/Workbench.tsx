import { limits, SECOND_MS } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, Screen } from '@/components';
import { space } from '@/constants';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { lengthOf, type Draft } from '../drafts/draft';
import { playhead } from '../drafts/playhead';
import { formatSeconds } from '../drafts/timeline';
import { useEditProblem } from '../hooks/useEditProblem';
import { messages } from '../messages';
import { ClipsStep } from './ClipsStep';
import { Preview } from './Preview';
import { StepBar, StepHeading, STEPS, type Step } from './Steps';
import { StyleStep } from './StyleStep';
import { SubtitlesStep } from './SubtitlesStep';

const BODIES = { clips: ClipsStep, style: StyleStep, subtitles: SubtitlesStep };

export function Workbench({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>('clips');
  const goTo = (chosen: Step): void => {
    // A trim leaves the playhead at a clip's end, where a first subtitle would start unnoticed.
    playhead.show(0);
    setStep(chosen);
  };

  const isEmpty = draft.clips.length === 0;
  const problem = useEditProblem(draft);
  const [previous, next] = [STEPS[STEPS.indexOf(step) - 1], STEPS[STEPS.indexOf(step) + 1]];
  const Body = BODIES[step];
  const { minMs, maxMs } = limits.video;

  return (
    <Screen
      title={text.newVideo}
      subtitle={text.total(formatSeconds(lengthOf(draft)), minMs / SECOND_MS, maxMs / SECOND_MS)}
      actions={
        <Button
          compact
          variant="plain"
          label={text.drafts}
          onPress={() => navigation.push('Drafts')}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          {!isEmpty && problem && <Notice tone="warning" message={localize(problem)} />}
          <Row align="stretch">
            {previous && (
              <Button grow variant="outlined" label={common.back} onPress={() => goTo(previous)} />
            )}
            {/* A preset's speed may yet mend the length, so only the last step insists on it. */}
            <Button
              grow
              label={text.next}
              disabled={next ? isEmpty : problem !== null}
              onPress={() =>
                next ? goTo(next) : navigation.navigate('Publish', { draftId: draft.id })
              }
            />
          </Row>
        </>
      }
    >
      <StepBar current={step} onChange={goTo} isLocked={isEmpty} />
      {!isEmpty && <Preview draft={draft} />}
      {(isEmpty || step !== 'clips') && <StepHeading step={step} />}
      <Body draft={draft} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xs, gap: space.md } });

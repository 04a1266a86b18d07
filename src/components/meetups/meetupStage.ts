import { isPast } from 'date-fns/isPast';

import type { MeetupPublic } from '@/services/apis/schema.generated';

type MeetupStage = 'awaitingViewer' | 'awaitingCounterpart' | 'expired' | 'confirmed';

export function getMeetupStage(meetup: MeetupPublic, viewerId: string): MeetupStage {
  if (meetup.status === 'confirmed') return 'confirmed';
  if (isPast(meetup.scheduledAt)) return 'expired';
  return meetup.proposerId === viewerId ? 'awaitingCounterpart' : 'awaitingViewer';
}

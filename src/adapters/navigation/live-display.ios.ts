// iOS: a Live Activity, which also appears in the Dynamic Island and on a paired Apple Watch.
import { createLiveActivity } from 'expo-widgets';

import type { PermissionStatus } from '@/api/device';
import type { LiveDisplay } from '@/api/navigation/dependencies';
import { HOUR_MS } from '@/lib/berlin-time';
import { darkColors, statusColors } from '@/lib/theme/colors';
import type { LiveContent, LiveSymbol } from '@/models/navigation/guidance/live-content';

import { type LiveActivityProps, renderLiveActivity } from './live-activity-layout';

const SYSTEM_IMAGES: Record<LiveSymbol, LiveActivityProps['systemImage']> = {
  slightLeft: 'arrow.up.left',
  left: 'arrow.turn.up.left',
  sharpLeft: 'arrow.down.left',
  slightRight: 'arrow.up.right',
  right: 'arrow.turn.up.right',
  sharpRight: 'arrow.down.right',
  uTurn: 'arrow.uturn.down',
  keepLeft: 'arrow.up.left',
  keepRight: 'arrow.up.right',
  rampLeft: 'arrow.up.left',
  rampRight: 'arrow.up.right',
  rampStraight: 'arrow.up',
  exitLeft: 'arrow.up.left',
  exitRight: 'arrow.up.right',
  merge: 'arrow.merge',
  roundabout: 'arrow.counterclockwise',
  leaveRoundabout: 'arrow.up.right',
  arrive: 'mappin.and.ellipse',
  arriveLeft: 'mappin.and.ellipse',
  arriveRight: 'mappin.and.ellipse',
  enRoute: 'car.fill',
  onScene: 'flag.fill',
  shift: 'location.fill',
};

function toProps(content: LiveContent): LiveActivityProps {
  return {
    ...content,
    systemImage: SYSTEM_IMAGES[content.symbol],
    colors: {
      background: darkColors.panel,
      text: darkColors.onPanel,
      mutedText: darkColors.onPanelMuted,
      symbol: content.symbol === 'onScene' ? statusColors.onScene : darkColors.accent,
    },
  };
}

export function createLiveDisplay(): LiveDisplay {
  const factory = createLiveActivity('LiveDisplay', renderLiveActivity);
  // expo-widgets cannot read the user's setting, so the last attempt to start an activity stands in for it.
  let permission: PermissionStatus = 'undetermined';

  return {
    lifetimeMs: 8 * HOUR_MS,
    getPermission: async () => (factory.getInstances().length > 0 ? 'granted' : permission),
    // iOS asks by itself, on the first activity.
    requestPermission: async () => undefined,
    isShowing: async () => factory.getInstances().length > 0,
    async startDisplay(content, staleAt) {
      const earlierActivities = factory.getInstances();
      try {
        factory.start(toProps(content), undefined, staleAt);
        permission = 'granted';
      } catch (error) {
        permission = 'denied';
        throw error;
      }
      await Promise.all(earlierActivities.map((activity) => activity.end('immediate')));
    },
    async updateDisplay(content, staleAt) {
      await Promise.all(factory.getInstances().map((activity) => activity.update(toProps(content), staleAt)));
    },
    async endDisplay() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}

import { IconBadge } from './common';

export function LanguageBadge({ code, tone }) {
  return (
    <IconBadge
      text={code.slice(0, 2).toUpperCase()}
      tone={tone}
      size={30}
      isRound
    />
  );
}

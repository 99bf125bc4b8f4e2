import { IconBadge, ListRow, Switch } from '../../components/common';

export function SwitchRow({ icon, title, subtitle, value, onValueChange }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconBadge icon={icon} />}
      trailing={
        <Switch label={title} value={value} onValueChange={onValueChange} />
      }
    />
  );
}

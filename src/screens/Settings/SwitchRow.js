import { IconBadge, ListRow, Switch } from '../../components/common';

export function SwitchRow({ icon, title, value, onValueChange }) {
  return (
    <ListRow
      title={title}
      leading={<IconBadge icon={icon} />}
      trailing={
        <Switch label={title} value={value} onValueChange={onValueChange} />
      }
    />
  );
}

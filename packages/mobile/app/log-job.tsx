import type { ReactElement } from 'react';

import { Footnote } from '@/components/common/Footnote';
import { Sheet } from '@/components/common/Sheet';
import { EquipmentPicker } from '@/components/equipment/EquipmentPicker';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { UnitFields } from '@/components/unit/UnitFields';
import { useJobForm } from '@/hooks/useJobForm';

export default function LogJobSheet(): ReactElement {
  const { title, unit, titleError, setTitle, updateUnit, createJob } = useJobForm();
  return (
    <Sheet
      title="Log a job"
      footer={<Button label="Start the record" trailingIcon="arrow-forward" onPress={createJob} />}
    >
      <TextField
        label="Title"
        placeholder="The trouble that was reported"
        returnKeyType="done"
        value={title}
        error={titleError}
        onChangeText={setTitle}
      />
      <EquipmentPicker
        value={unit.equipmentType}
        onChange={(equipmentType) => updateUnit({ equipmentType })}
      />
      <UnitFields unit={unit} onChange={updateUnit} />
      <Footnote
        icon="cloud-offline-outline"
        text="Works without signal. You can ask for a diagnosis later."
      />
    </Sheet>
  );
}

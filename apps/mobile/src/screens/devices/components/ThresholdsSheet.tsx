import { setDeviceThresholds, type LatestReading } from '@crewfold/api-client';
import { z } from 'zod';

import { Columns, FormSheet, NumberField, TextField } from '../../../components';
import { useApiForm } from '../../../hooks';
import { allowNumber, allowText } from '../../../utils/fieldSchemas';
import { formatMetricName } from '../deviceText';

const schema = z.object({ minValue: allowNumber(), maxValue: allowNumber(), unit: allowText(12) });

interface ThresholdsSheetProps {
  deviceId: string;
  reading: LatestReading;
  isOpen: boolean;
  onClose: () => void;
}

export function ThresholdsSheet({ deviceId, reading, isOpen, onClose }: ThresholdsSheetProps) {
  const { metric, minValue, maxValue, unit } = reading;
  const form = useApiForm({
    schema,
    defaultValues: { minValue: String(minValue ?? ''), maxValue: String(maxValue ?? ''), unit },
    send: (values) => setDeviceThresholds(deviceId, { metric, ...values }),
    invalidates: ['/devices'],
    successMessage: 'Limits saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={`${formatMetricName(metric)} limits`}
      subtitle="A reading outside them opens one maintenance job."
      form={form}
      submitLabel="Save limits"
      isOpen={isOpen}
      onClose={onClose}
    >
      <Columns>
        <NumberField control={form.control} name="minValue" label="Lowest" placeholder="No limit" isSigned />
        <NumberField control={form.control} name="maxValue" label="Highest" placeholder="No limit" isSigned />
      </Columns>
      <TextField control={form.control} name="unit" label="Unit" placeholder="°C, bar, rpm" autoCapitalize="none" />
    </FormSheet>
  );
}

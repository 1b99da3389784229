import { useEffect, useState, type ReactNode } from 'react';

import type { RecordedRow } from '../../replay/parse';
import { playRecording } from '../../replay/play';
import { Card } from '../parts/Card';
import { usePhone } from '../usePhone';

type Recording = { name: string; rows: RecordedRow[] };

async function readRecording(file: File): Promise<Recording> {
  const { parseRecording } = await import('../../replay/parse');
  return { name: file.name, rows: parseRecording(await file.text()) };
}

export function ReplayCard(): ReactNode {
  const phone = usePhone();
  const [recording, setRecording] = useState<Recording | null>(null);
  const [second, setSecond] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  const length = Math.ceil(recording?.rows.at(-1)?.t ?? 0);

  useEffect(() => {
    if (!recording) return;
    return playRecording(phone, recording.rows, { onSecond: setSecond, onEnd: () => setRecording(null) });
  }, [phone, recording]);

  const choose = (input: HTMLInputElement): void => {
    const file = input.files?.[0];
    if (!file) return;
    // Otherwise choosing the same file again would be no change.
    input.value = '';
    setProblem(null);
    setSecond(0);
    readRecording(file).then(setRecording, (error: Error) =>
      setProblem(`Could not play ${file.name}. ${error.message}`),
    );
  };

  return (
    <Card
      title="Recording"
      hint="A CSV with the columns t (s), ax ay az (g), gx gy gz (rad/s) and mx my mz (µT). It plays in place of the pose."
    >
      <div className="chips">
        <label className="file">
          Replay a recording
          <input type="file" accept=".csv,text/csv" onChange={({ target }) => choose(target)} />
        </label>
        {recording && <button onClick={() => setRecording(null)}>Stop replay</button>}
      </div>
      {recording && (
        <label className="hint">
          {`${recording.name}: ${second} of ${length} s`}
          <progress value={second} max={length} />
        </label>
      )}
      {problem && <p role="alert">{problem}</p>}
    </Card>
  );
}

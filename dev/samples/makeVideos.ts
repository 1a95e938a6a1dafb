/** Draws a slide for each chapter and films them, with ffmpeg on PATH: `npx tsx dev/samples/makeVideos.ts`. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { topicLooks } from '@/features/learn/topicLooks';
import { dark } from '@/styles/tokens';
import { videoFolder } from '.';
import { samples, type Sample } from './catalogue';

const [width, height, margin] = [768, 432, 48];
const textFolder = '.cache/slides';
let texts = 0;

type Line = { text: string; y: number; size: number; color: string; bold?: boolean; x?: string };

function drawn({ text, y, size, color, bold, x = String(margin) }: Line) {
  // From a file, text needs none of a filter's escaping.
  const file = `${textFolder}/${texts++}.txt`;
  writeFileSync(file, text);
  const font = require.resolve(`pretendard/dist/public/static/Pretendard-${bold ? 'Bold' : 'Regular'}.otf`);
  return `drawtext=fontfile='${font}':textfile=${file}:x=${x}:y=${y}:fontsize=${size}:fontcolor=${color}`;
}

function slides({ topic, chapters, seconds }: Sample) {
  const tint = dark[topicLooks[topic].tone];
  return [
    drawn({ text: '샘플 · SAMPLE', y: margin, size: 22, color: dark.muted, bold: true }),
    // A running clock shows that the video plays, and where it is.
    drawn({ text: '%{eif:t/60:d}:%{eif:mod(t,60):d:2}', x: 'w-96', y: margin, size: 20, color: dark.muted }),
    ...chapters.flatMap(({ start, en, ko }, index) => {
      const shown = `enable='gte(t,${start})*lt(t,${chapters[index + 1]?.start ?? seconds})'`;
      const step = `drawbox=x=${margin + 64 * index}:y=${height - margin - 8}:w=56:h=8:t=fill`;
      return [
        `${step}:color=${dark.outline}`,
        `${step}:color=${tint}:enable='gte(t,${start})'`,
        `${drawn({ text: `0${index + 1}`, y: 136, size: 32, color: tint, bold: true })}:${shown}`,
        `${drawn({ text: ko[0], y: 184, size: 48, color: dark.text, bold: true })}:${shown}`,
        `${drawn({ text: en[0], y: 254, size: 34, color: dark.neutral })}:${shown}`,
      ];
    }),
  ];
}

mkdirSync(textFolder, { recursive: true });
for (const sample of samples) {
  execFileSync('ffmpeg', [
    ...['-y', '-loglevel', 'error', '-f', 'lavfi'],
    ...['-i', `color=${dark.ground}:size=${width}x${height}:rate=1:duration=${sample.seconds}`],
    ...['-vf', slides(sample).join(',')],
    ...[
      '-c:v',
      'libx264',
      '-preset',
      'veryslow',
      '-crf',
      '29',
      '-bf',
      '0',
      '-g',
      '1000',
      '-pix_fmt',
      'yuv420p',
    ],
    ...['-force_key_frames', sample.chapters.map(({ start }) => start).join(',')],
    ...['-movflags', '+faststart', `${videoFolder}/${sample.name}.mp4`],
  ]);
}

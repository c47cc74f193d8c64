import winston from 'winston';

export type Logger = winston.Logger;

const SECRET_FIELD = /password|token|secret|authorization|cookie/i;

function replacer(key: string, value: unknown): unknown {
  if (SECRET_FIELD.test(key)) return '[redacted]';
  return value instanceof Error ? { message: value.message, stack: value.stack } : value;
}

export const createLogger = (level: string): Logger =>
  winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json({ replacer })),
    transports: [new winston.transports.Console()],
  });

import { useEffect, useState, type ReactNode } from 'react';
import type { SentMail } from '../../../server/DevInbox';

const POLL_INTERVAL_MS = 2000;

export function InboxSection({ apiUrl }: { apiUrl: string }): ReactNode {
  const [mails, setMails] = useState<SentMail[] | null>([]);

  useEffect(() => {
    async function fetchMails(): Promise<SentMail[]> {
      const response = await fetch(`${apiUrl}/dev/mail`);
      return (await response.json()) as SentMail[];
    }
    const timer = setInterval(
      () => void fetchMails().then(setMails, () => setMails(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [apiUrl]);

  return (
    <section>
      <h2>Mail inbox</h2>
      {mails === null && <p>The server is not running.</p>}
      {mails?.length === 0 && <p>Mail that the server sends appears here.</p>}
      {mails?.map(({ to, subject, text, sentAt }) => (
        <details key={`${to} ${sentAt}`}>
          <summary>{subject}</summary>
          <pre>{`To: ${to}\n\n${text}`}</pre>
        </details>
      ))}
    </section>
  );
}

import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { DevMenu } from './DevMenu';

const STYLES = `
  #dev-menu { font: 13px/1.3 system-ui }
  #dev-menu > button {
    position: fixed; z-index: 99999; left: 0; top: 42%; width: 14px; height: 44px; padding: 0; border: 0;
    border-radius: 0 6px 6px 0; background: #555c; color: white; font: 10px system-ui; writing-mode: vertical-rl;
  }
  #dev-switches {
    color-scheme: light dark; box-sizing: border-box; margin-left: 18px; width: 290px; max-height: 94vh;
    padding: 8px; border: 1px solid GrayText; border-radius: 10px; box-shadow: 0 8px 32px #0006;
  }
  #dev-switches fieldset { display: grid; gap: 6px; margin: 4px 0; min-width: 0; border: 0 }
  #dev-switches legend { padding: 0; font-weight: 700 }
  #dev-switches label { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between }
  #dev-switches select { width: 110px }
  #dev-switches textarea { width: 100%; margin-top: 4px; font: inherit }
`;

function Handle() {
  // Closed, it has no fields that a test could take for the product's.
  const [open, setOpen] = useState(false);
  return (
    <>
      <style>{STYLES}</style>
      <button popoverTarget="dev-switches" aria-label="Dev menu">
        dev
      </button>
      <div id="dev-switches" popover="auto" onToggle={({ newState }) => setOpen(newState === 'open')}>
        {open && <DevMenu />}
      </div>
    </>
  );
}

/** A React root of its own, beside the app's, so that the product knows nothing of it. */
export function mountDevMenu(): void {
  const container = Object.assign(document.createElement('aside'), { id: 'dev-menu' });
  createRoot(document.body.appendChild(container)).render(<Handle />);
}

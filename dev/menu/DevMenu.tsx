import { getAuth } from 'firebase/auth';
import { PLANS, subscriptionSchema } from '../../core/records/subscription';
import { BEHAVIOURS } from './faults';
import { Action, Choice, Toggle } from './fields';
import { lapsePlan, runDailyJob, exhaustAllowances } from './serverActions';
import { useSwitches } from './switches';

const forSignedInUser = (action: (uid: string) => Promise<unknown>) => async () => {
  const uid = getAuth().currentUser?.uid;
  if (!uid) throw new Error('Sign in first');
  await action(uid);
};

export function DevMenu() {
  const scriptedSpeech = useSwitches((switches) => switches.scriptedSpeech);
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <Toggle label="Airplane mode" name="airplaneMode" />
        <Toggle label="Microphone denied" name="microphoneDenied" />
        <Toggle label="Camera denied" name="cameraDenied" />
        <Toggle label="No speech recogniser" name="noRecogniser" />
        <label>
          Scripted speech
          <textarea
            rows={3}
            placeholder="Heard when you hold the microphone. Empty: the browser listens."
            value={scriptedSpeech}
            onChange={({ target }) => useSwitches.setState({ scriptedSpeech: target.value })}
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Services</legend>
        <Choice label="Sign-in" name="signIn" options={BEHAVIOURS} />
        <Choice label="Billing" name="billing" options={BEHAVIOURS} />
        <Choice label="Media" name="media" options={BEHAVIOURS} />
        <Choice label="Generation" name="generation" options={BEHAVIOURS} />
        <Choice label="Receipt reading" name="receiptReading" options={BEHAVIOURS} />
        <Choice label="Mail" name="mail" options={BEHAVIOURS} />
        <Choice label="Slow means (ms)" name="slowMs" options={[1000, 4000, 15_000, 65_000]} />
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        <Choice label="Plan held" name="storePlan" options={[null, ...PLANS]} />
        <Choice label="Its status" name="storeStatus" options={subscriptionSchema.shape.status.options} />
        <Choice label="Next purchase" name="purchase" options={['paid', 'refused', 'cancelled']} />
      </fieldset>
      <fieldset>
        <legend>Server</legend>
        <Action label="Run the daily job" run={() => runDailyJob()} />
        <Action label="Run it as in 31 days" run={() => runDailyJob(31)} />
        <Action label="Lapse my plan" run={forSignedInUser(lapsePlan)} />
        <Action label="Use up my allowances" run={forSignedInUser(exhaustAllowances)} />
      </fieldset>
    </>
  );
}

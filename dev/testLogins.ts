import { sql } from './database';
import { signIn } from './members';

const advisorEmail = 'advisor@example.com';

/** Gives the local Supabase an advisor to sign in as, and says how to hand them a question. */
export async function addTestLogins() {
  const [known] = await sql<{ id: string }>('select id from auth.users where email = $1', [advisorEmail]);
  const { id } = known ?? (await signIn(advisorEmail));
  await sql(
    `update public.profiles set role = 'advisor', display_name = coalesce(display_name, 'Test advisor') where id = $1`,
    [id],
  );
  console.log(`${advisorEmail} is an advisor. To assign them every open question, run this in the console:`);
  console.log(`  update consultations set advisor_id = '${id}' where status = 'open';`);
}

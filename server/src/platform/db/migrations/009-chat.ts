export default `
create table messages (
  id bigint generated always as identity primary key,
  booking_id uuid not null references bookings,
  sender_id text not null references users,
  client_id text not null,
  body text not null check (body <> ''),
  sent_at timestamptz not null,
  unique (sender_id, booking_id, client_id)
);
create index messages_thread on messages (booking_id, id);

-- A row exists only while its reader has something to read.
create table unread_threads (
  booking_id uuid not null references bookings,
  user_id text not null references users,
  last_message_id bigint not null,
  closes_at timestamptz not null,
  primary key (booking_id, user_id)
);
create index unread_threads_user on unread_threads (user_id, closes_at);

create table chat_tickets (
  ticket_hash text primary key,
  session_hash text not null references sessions on delete cascade,
  booking_id uuid not null,
  expires_at timestamptz not null
);
create index chat_tickets_session on chat_tickets (session_hash);

-- Tells every server process to look again at the sockets of one booking or student.
-- The argument names the column that holds that id.
create function wake_chats() returns trigger language plpgsql as $$
begin
  perform pg_notify('chat', to_jsonb(coalesce(new, old)) ->> tg_argv[0]);
  return null;
end $$;
create trigger wake_chats after insert on messages
  for each row execute function wake_chats('booking_id');
create trigger wake_chats after insert on blocks
  for each row execute function wake_chats('blocker_id');
create trigger wake_chats after delete on sessions
  for each row execute function wake_chats('user_id');
create trigger wake_chats after update of suspended_at, deleted_at on users
  for each row execute function wake_chats('id');
`;

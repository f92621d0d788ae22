-- Delete account holds the member's row FOR UPDATE. So it either waits for a write that has passed
-- this check, and erases that too, or came first, and the write is refused.
CREATE FUNCTION is_deleted(member uuid) RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  RETURN (SELECT deleted_at IS NOT NULL FROM users WHERE id = member FOR KEY SHARE);
END $$;
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON refresh_tokens
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON user_preferences
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON hidden_items
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON follows
  FOR EACH ROW WHEN (is_deleted(NEW.follower_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON blocks
  FOR EACH ROW WHEN (is_deleted(NEW.blocker_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON media_files
  FOR EACH ROW WHEN (is_deleted(NEW.owner_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON products
  FOR EACH ROW WHEN (is_deleted(NEW.seller_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON videos
  FOR EACH ROW WHEN (is_deleted(NEW.creator_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON likes
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON shares
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON video_events
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON viewings
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON last_taps
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON comments
  FOR EACH ROW WHEN (is_deleted(NEW.author_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON dm_sides
  FOR EACH ROW WHEN (is_deleted(NEW.member_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON messages
  FOR EACH ROW WHEN (is_deleted(NEW.sender_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON payout_accounts
  FOR EACH ROW WHEN (is_deleted(NEW.creator_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON cart_items
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON feed_orders
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON search_queries
  FOR EACH ROW WHEN (is_deleted(NEW.user_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER member_is_not_deleted BEFORE INSERT ON reports
  FOR EACH ROW WHEN (is_deleted(NEW.reporter_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER other_member_is_not_deleted BEFORE INSERT ON follows
  FOR EACH ROW WHEN (is_deleted(NEW.followee_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER other_member_is_not_deleted BEFORE INSERT ON blocks
  FOR EACH ROW WHEN (is_deleted(NEW.blocked_id)) EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER other_member_is_not_deleted BEFORE INSERT ON dm_sides
  FOR EACH ROW WHEN (is_deleted(NEW.peer_id)) EXECUTE FUNCTION refuse_change();

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { attempt, Button, Card, Notice, Text, toast } from '../../../components';
import { copyText } from '../../../services/clipboard';
import { shareText } from '../../../services/share';
import { colors, radius, space } from '../../../theme';

const COPIED = 'Link copied';

const InvitationLink = ({ invitation: { email, invitationLink: link, mailed }, onDone }) => {
  const share = async () => {
    if ((await shareText(link)) === 'copied') toast(COPIED);
  };
  return (
    <>
      <Notice tone={mailed ? 'good' : 'accent'}>
        {mailed
          ? `The invitation was mailed to ${email}. You can also share its link.`
          : `No mail was sent. Share this link with ${email}, or let them scan it.`}
      </Notice>
      <Card style={styles.card}>
        <View
          accessible
          role="img"
          aria-label="QR code of the invitation link"
          style={styles.paper}
        >
          <QRCode value={link} size={184} color={colors.page} backgroundColor={colors.text} />
        </View>
        <Text selectable variant="caption" tone="muted" align="center" style={styles.link}>
          {link}
        </Text>
        <Text variant="detail" align="center">
          It works once, for 7 days, and is shown only now.
        </Text>
      </Card>
      <Button icon="share-variant" label="Share link" onPress={() => attempt(share())} />
      <Button
        kind="secondary"
        icon="content-copy"
        label="Copy link"
        onPress={() => attempt(copyText(link), COPIED)}
      />
      <Button kind="quiet" label="Done" onPress={onDone} />
    </>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.md },
  paper: { padding: space.xl, borderRadius: radius.md, backgroundColor: colors.text },
  link: { alignSelf: 'stretch' },
});

export default InvitationLink;

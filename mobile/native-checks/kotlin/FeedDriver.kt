import app.eventsales.widget.feed.Access
import app.eventsales.widget.feed.AccessVault
import app.eventsales.widget.feed.SalesFeed
import java.io.File

// Runs the Android widget's feed on a plain JVM: `<folder> <publish|refresh>`, then prints what the
// widget would show. A text file stands in for the keystore, and a pattern for Android's JSON reader.

class FileVault(private val file: File) : AccessVault {
  override fun read() = if (file.exists()) file.readLines().let { Access(it[0], it[1]) } else null

  override fun erase() {
    file.delete()
  }
}

val FIELD = Regex(""""(\w+)":(?:"((?:\\.|[^"\\])*)"|([^,}]+))""")

fun readFlatJson(text: String) =
  FIELD.findAll(text).associate {
    val (name, quoted, bare) = it.destructured
    name to bare.ifEmpty { quoted.replace("\\\"", "\"") }
  }

fun main(args: Array<String>) {
  val (folder, action) = args
  val feed = SalesFeed(File(folder, "widget"), FileVault(File(folder, "access")), ::readFlatJson)
  if (action == "publish") feed.publish() else feed.refresh()

  val summary = feed.current()?.summary ?: return
  val lines = with(summary) { listOf(name, caption, headline, detail, updated) }
  System.out.write(lines.joinToString("\n").toByteArray())
  System.out.flush()
}

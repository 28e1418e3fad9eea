import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./Button";

const PAGE_SIZE = 20;

interface PagedRowsProps<Item> {
  items: Item[];
  /** The element must have a key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A list inside a sheet, whose scroll view cannot hold a virtualized one. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <View>
      {items.slice(0, rowCount).map(renderRow)}
      {rowCount < items.length && (
        <Button
          variant="secondary"
          size="small"
          label={t("common.showMore")}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

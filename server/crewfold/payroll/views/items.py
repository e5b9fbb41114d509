from crewfold.organisations.viewsets import CreateMixin, DestroyMixin, Values
from crewfold.payroll.access import PAYROLL_ACCESS
from crewfold.payroll.models import PayrollItem
from crewfold.payroll.serializers import NewPayrollItemSerializer, PayrollItemSerializer
from crewfold.payroll.services.items import add_payroll_item, delete_payroll_item


class PayrollItemViewSet(CreateMixin[PayrollItem], DestroyMixin[PayrollItem]):
    queryset = PayrollItem.objects.all()
    serializer_class = PayrollItemSerializer
    input_serializers = {"create": NewPayrollItemSerializer}
    access = dict.fromkeys(["create", "destroy"], PAYROLL_ACCESS)

    def create_record(self, values: Values) -> PayrollItem:
        return add_payroll_item(actor=self.actor, **values)

    def delete_record(self, record: PayrollItem) -> None:
        delete_payroll_item(actor=self.actor, item=record)
